export const CONTENTS = ['music', 'speech'] as const;
export type Content = (typeof CONTENTS)[number];

export const ISSUE_TYPES = [
  'harshness',
  'mud',
  'sibilance',
  'clipping',
  'noise',
  'peaks',
  'loudness',
  'headroom',
  'stereo',
  'silence',
] as const;
export type IssueType = (typeof ISSUE_TYPES)[number];

export const SEVERITIES = ['low', 'medium', 'high'] as const;
export type Severity = (typeof SEVERITIES)[number];
