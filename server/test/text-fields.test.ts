import {afterAll, describe, expect, it} from 'vitest';
import {draftRound, fitStable, startTestServer} from './support/index.ts';

const server = await startTestServer();
afterAll(server.close);
const stable = await fitStable(server);
const {api, http} = stable;
const round = await draftRound(stable);
const [camelId] = round.camelIds;
const note = await api.notes.create({camelId, rating: 3});

const PATHS = {
  camel: `/camels/${camelId}`,
  note: `/notes/${note.id}`,
  race: `/races/${round.raceId}`,
  round: `/rounds/${round.id}`,
  user: '/me',
};

describe.each([
  ['camel', 'name', 40, ' '],
  ['camel', 'breed', 60, ' '],
  ['camel', 'registrationNo', 40, ' '],
  ['camel', 'microchipNo', 40, ' '],
  ['camel', 'ownerLabel', 80, ' '],
  ['note', 'text', 1000, '\n'],
  ['race', 'name', 80, ' '],
  ['race', 'track', 80, ' '],
  ['round', 'name', 80, ' '],
  ['user', 'displayName', 60, ' '],
])('a %s’s %s', (record, field, maxLength, lineBreak) => {
  const save = async text =>
    (await http.put(PATHS[record], {[field]: text})).data;
  const stored = async () => (await http.get(PATHS[record])).data[field];
  const expectSaved = async (typed, text = typed) =>
    expect([(await save(typed))[field], await stored()]).toEqual([text, text]);
  const expectRefused = async (typed, problem) => {
    const before = await stored();
    expect(await save(typed)).toMatchObject({
      code: 'invalid_input',
      fields: [{field, problem}],
    });
    expect(await stored()).toBe(before);
  };

  it('stays text, whatever it looks like', async () => {
    for (const text of ['=1+1', '<b>x</b>', `'; --`, '$1 :id \\ %', 'null']) {
      await expectSaved(text);
    }
  });

  it('counts an Arabic letter or an emoji as one character', async () => {
    for (const character of ['ص', '🐪']) {
      await expectSaved(character.repeat(maxLength));
      await expectRefused(character.repeat(maxLength + 1), 'too_long');
    }
  });

  it('takes a line break, and refuses NUL and escape by name', async () => {
    await expectSaved(' a\r\nb\n', `a${lineBreak}b`);
    await expectRefused('a\0b', 'control_character');
    await expectRefused('\u001b[2J', 'control_character');
  });

  it('takes half an emoji as the replacement character', async () => {
    await expectSaved('\udc2a🐪\ud83d', '\ufffd🐪\ufffd');
  });
});
