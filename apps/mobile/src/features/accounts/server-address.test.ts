import { serverUrlOf } from './server-address';

test.each([
  [' Poker.Example.com/ ', 'https://poker.example.com'],
  ['192.168.1.20:3000', 'http://192.168.1.20:3000'],
  ['10.0.0.1.example.com', 'https://10.0.0.1.example.com'],
  ['https://poker.example.com/join/abc', 'https://poker.example.com'],
  ['ftp://poker.example.com', null],
  ['', null],
])('"%s" means the server %s', (typed, url) => {
  expect(serverUrlOf(typed)).toBe(url);
});
