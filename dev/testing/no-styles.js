// Jest cannot import CSS. phone-app.js registers the compiled styles instead.
module.exports = {};
