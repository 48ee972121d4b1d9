module.exports = {
  name: 'Leafwall',
  slug: 'leafwall-preview',
  platforms: ['web'],
  web: { favicon: '../../frontend/assets/icon.png' },
};
