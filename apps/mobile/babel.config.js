module.exports = { presets: ['babel-preset-expo'], plugins: ['./babel-single-icons.js'] };
