module.exports = {
  presets: ['babel-preset-expo'],
  // Drizzle's migrations are .sql files.
  plugins: [['inline-import', { extensions: ['.sql'] }]],
};
