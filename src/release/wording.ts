import type { ReleaseKey } from '@/src/storage/records';

export const NO_PROMISE_NOTICE =
  'These are reminders only. This app makes no promise about distributor approval, copyright status, platform acceptance or disclosure compliance, and it does not replace professional judgment.';

export interface ItemWording {
  title: string;
  advice: string;
  /** What a tick does not mean, for the items where a mistake has legal weight. */
  notice?: string;
}

export const ITEM_WORDING: Record<ReleaseKey, ItemWording> = {
  clipping: {
    title: 'Clipping',
    advice:
      'Clipping sounds like crackle on loud moments. If it is in the recording, record or bounce it again at a lower level.',
  },
  stereo: {
    title: 'Stereo compatibility',
    advice:
      'Many phones and smart speakers play in mono. Listen once on a single speaker, and check that nothing goes missing.',
  },
  silence: {
    title: 'Silence',
    advice:
      'More than two seconds at either end can feel like a fault. Trim it in your editor, then import the track again.',
  },
  metadata: {
    title: 'Metadata',
    advice:
      'Spell the title and artist exactly as you will on the upload form, so that the file and the release match.',
  },
  artwork: {
    title: 'Artwork',
    advice:
      'An export keeps the imported file’s cover, but distributors want it uploaded separately. A square image of 3000 pixels is a common request; check your distributor’s rules.',
  },
  credits: {
    title: 'Credits',
    advice: 'Write down everyone who wrote, performed or produced, and agree on names and shares before you publish.',
  },
  rights: {
    title: 'Rights',
    advice: 'Check that you may use every sample, loop, beat, voice and cover song, and keep the licences.',
    notice:
      'A tick is your own reminder. The app cannot tell who owns this audio, and a tag in the file neither proves rights nor declares them to a distributor.',
  },
  explicit: {
    title: 'Explicit content',
    advice: 'Listen for strong language and adult themes, and answer the question about them on the upload form.',
    notice:
      'A tick is your own reminder. The app does not listen for explicit words, and a tag in the file is not a disclosure to a distributor.',
  },
  aiDisclosure: {
    title: 'AI-use disclosure',
    advice:
      'If a tool generated any music, words or voice, read each platform’s current rules and declare it where they ask.',
    notice:
      'A tick is your own reminder. The app does not detect AI use, and a tag in the file is not a disclosure to a distributor.',
  },
};
