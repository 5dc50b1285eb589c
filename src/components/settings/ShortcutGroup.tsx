import { type ReactElement, useEffect, useState } from 'react';

import { chooseShortcutFolder, describeShortcutFolder } from '@/src/actions/shortcutFolder';
import { Callout } from '@/src/components/common/Callout';
import { Icon } from '@/src/components/common/Icon';
import { InsetGroup } from '@/src/components/common/InsetGroup';
import { InsetRow } from '@/src/components/common/InsetRow';
import { useAttempt } from '@/src/hooks/useAttempt';

export function ShortcutGroup(): ReactElement {
  const choosing = useAttempt();
  const [place, setPlace] = useState<string | null>(null);
  const choose = chooseShortcutFolder;

  useEffect(() => {
    if (!choosing.busy) describeShortcutFolder().then(setPlace, () => setPlace(null));
  }, [choosing.busy]);

  return (
    <>
      <InsetGroup
        title="Shortcuts"
        footnote="An automation can master a file from this folder, and the result is saved beside it. It cannot reach your projects."
      >
        <InsetRow
          title="Shortcut folder"
          detail={place ?? 'None chosen'}
          trailing={choose && <Icon name="next" size={18} color="mutedInk" />}
          onPress={choose && (() => choosing.run(choose))}
        />
      </InsetGroup>
      {choosing.error && <Callout tone="fail" message={choosing.error} />}
    </>
  );
}
