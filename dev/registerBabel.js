// Lets Node scripts import the app's modules. React Native's preset is left out:
// its helpers would be undefined in functions that Playwright sends to the page.
require('@babel/register')({
  configFile: false,
  plugins: ['@babel/plugin-transform-modules-commonjs'],
});
