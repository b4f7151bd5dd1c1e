export default {
  channel: 'Rounds and batteries',
  followingChannel: 'Following a live round',
  following: 'Following {{round}}',
  followingBody: 'You will be told when it ends.',
};
