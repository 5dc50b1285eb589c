import assert from 'node:assert/strict';
import { test } from 'node:test';

import { routeForLink, takeLink } from './heldLinks';

test('a shortcut or a file reaches its screen unchanged, and only once', () => {
  const screens = {
    'audiocleanup://x-callback-url/wash?file=R%26B%20100%25.wav': '/wash',
    'audiocleanup://wash?file=a.wav': '/wash',
    'exp://127.0.0.1:8081/--/wash?file=a.wav': '/wash',
    'file:///private/var/mobile/Inbox/R&B%20100%25.wav': '/open',
    'content://com.example.files/music/wash': '/open',
  };
  for (const [link, screen] of Object.entries(screens)) {
    const [path, ticket] = routeForLink(link, false).split('?ticket=');
    assert.deepEqual([path, takeLink(ticket), takeLink(ticket)], [screen, link, null]);
  }
});

test('any other link only brings the app forward', () => {
  const links = [
    'audiocleanup:///',
    'audiocleanup://open?ticket=1',
    'audiocleanup://project/1/export',
    'audiocleanup://x?a=/wash',
    '%',
  ];
  for (const link of links) assert.deepEqual([routeForLink(link, true), routeForLink(link, false)], ['/', null]);
});
