import { execFileSync } from 'node:child_process';

import type { LaunchOptions } from '@playwright/test';

/** The system's Chromium, since Playwright's own build cannot decode AAC. */
export const chromiumLaunch: LaunchOptions = {
  executablePath: process.env.CHROMIUM ?? execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim(),
  args: [
    '--disable-gpu',
    '--disable-quic',
    '--disable-background-networking',
    '--disable-component-update',
    '--disable-sync',
  ],
};
