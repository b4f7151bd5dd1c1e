export default {
  sheet: {
    lowered: 'Show the figures',
    resting: 'Show more figures',
    raised: 'Show the map',
  },
};
