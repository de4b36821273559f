<!doctype html>
<html lang="en">
	<head>
		<meta charset="utf-8" />
		<meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
		<meta name="color-scheme" content="light dark" />
		<meta name="theme-color" media="(prefers-color-scheme: light)" content="#F0EDE7" />
		<meta name="theme-color" media="(prefers-color-scheme: dark)" content="#060B18" />
		<title>Station Ops</title>
		<link rel="manifest" href="/manifest.webmanifest" />
		<link rel="apple-touch-icon" href="/icons/touch-180.png" />
		<style>
			html,
			body,
			#root {
				height: 100%;
			}
			body {
				margin: 0;
				overflow: hidden;
				background: #f0ede7;
			}
			#root {
				display: flex;
			}
			@media (prefers-color-scheme: dark) {
				body {
					background: #060b18;
				}
			}
		</style>
	</head>
	<body>
		<noscript>Station Ops needs JavaScript. Turn it on in your browser's settings.</noscript>
		<div id="root"></div>
	</body>
</html>
