import type { ReactElement } from 'react';

import { correctContent } from '@/src/actions/wash';
import { InsetGroup } from '@/src/components/common/InsetGroup';
import { InsetRow } from '@/src/components/common/InsetRow';
import { Label } from '@/src/components/common/Label';
import type { Content } from 'audio-engine';

const OTHER: Record<Content, Content> = { music: 'speech', speech: 'music' };

export function ContentChoice({ projectId, content }: { projectId: string; content: Content }): ReactElement {
  return (
    <InsetGroup
      fill="well"
      footnote="Music and speech are judged by different norms, and Auto Wash brings them to different levels."
    >
      <InsetRow
        title={`Treated as ${content}`}
        trailing={
          <Label look="chip" color="blueInk">
            It’s {OTHER[content]}
          </Label>
        }
        onPress={() => void correctContent(projectId, OTHER[content])}
      />
    </InsetGroup>
  );
}
