// The check digit of a North American VIN, its ninth character.
const VALUES = "0123456789.ABCDEFGH..JKLMN.P.R..STUVWXYZ";
const WEIGHTS = [8, 7, 6, 5, 4, 3, 2, 10, 0, 9, 8, 7, 6, 5, 4, 3, 2];

export function vinDoubt(vin) {
	if (!/^[A-HJ-NPR-Z\d]{17}$/.test(vin)) return "is not 17 letters and digits without I, O or Q";
	const sum = WEIGHTS.reduce(
		(total, weight, index) => total + weight * (VALUES.indexOf(vin[index]) % 10),
		0,
	);
	return vin[8] === "0123456789X"[sum % 11] ? null : "has a wrong check digit";
}
