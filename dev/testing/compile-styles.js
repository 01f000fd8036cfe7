const { execSync } = require('node:child_process');

/** Runs Tailwind once before the phone tests, as Metro does for a phone build. */
module.exports = () =>
  void execSync('npx tailwindcss --input src/components/theme/styles.css --output .builds/phone.css', {
    stdio: 'pipe',
    env: { ...process.env, NATIVEWIND_OS: 'native' },
  });
