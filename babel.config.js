// preval embeds the PDF viewer's worker and fonts: see src/features/viewer/dom/pdf-assets.js.
module.exports = { presets: ["babel-preset-expo"], plugins: ["preval"] };
