function parserOn(model) {
  jest.resetModules();
  jest.doMock('expo', () => ({ requireOptionalNativeModule: () => model }));
  return require('./queryParser').queryParser;
}

function aModelAnswering(fields) {
  const answer = { month: 'any', length: 'any', warmth: 'any', region: 'any', ...fields };
  return { choose: jest.fn().mockResolvedValue(JSON.stringify(answer)) };
}

it('is unsupported on a platform without the module', async () => {
  expect(await parserOn(null).isSupported()).toBe(false);
});

it.each([true, false])('follows the availability of the model: %s', async isAvailable => {
  const parser = parserOn({ isAvailable: jest.fn().mockResolvedValue(isAvailable) });

  expect(await parser.isSupported()).toBe(isAvailable);
});

it('gives only the filters that the request names', async () => {
  const parser = parserOn(aModelAnswering({ month: 'Mar', length: '7-10', warmth: 'warm' }));

  const filters = await parser.parse('somewhere warm for a week in March');

  expect(filters).toStrictEqual({ month: 3, length: '7-10', warmth: 'warm' });
});

it('reads a region', async () => {
  const parser = parserOn(aModelAnswering({ region: 'asia' }));

  expect(await parser.parse('Japan or Korea')).toStrictEqual({ region: 'asia' });
});

it('holds the model to the values of the filter chips', async () => {
  const model = aModelAnswering({});
  await parserOn(model).parse('a weekend');

  const [, , choices] = model.choose.mock.lastCall;

  expect(choices.length).toEqual(['any', '2-3', '4-6', '7-10', '11+']);
});

it('cannot read a request that names no filter', async () => {
  expect(await parserOn(aModelAnswering({})).parse('hello')).toBeUndefined();
});

it('does not trust an answer outside the choices', async () => {
  const parser = parserOn(aModelAnswering({ month: 'Mar', region: 'moon' }));

  expect(await parser.parse('the moon in March')).toBeUndefined();
});

it('cannot read a request that the model rejects', async () => {
  const parser = parserOn({ choose: jest.fn().mockRejectedValue(new Error('Unsupported')) });

  expect(await parser.parse('rhywle cynnes')).toBeUndefined();
});
