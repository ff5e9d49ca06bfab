import { parseJsonObject } from './json';

it.each(['{"a":1,"a":2}', '{"list":[{"a":1,"\\u0061":2}]}', '{"a":1,"a":"\\u003a"}'])(
  'rejects the repeated key in %s',
  (text) => {
    expect(parseJsonObject(text).error).toContain('same key twice');
  },
);

it.each(['{"a:b":"c:d"}', '{"a":"\\u003a\\u003A"}', '{"a":"\\\\u003a"}'])('accepts %s', (text) => {
  expect(parseJsonObject(text).value).toEqual(JSON.parse(text));
});
