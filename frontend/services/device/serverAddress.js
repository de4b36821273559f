export const builtInServer = process.env.EXPO_PUBLIC_SERVER_URL || null;

export const allowsPlainHttp = __DEV__;
