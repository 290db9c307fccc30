import type { ReactNode } from 'react';
import { space } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Headline } from '../Headline';
import { Inline, Stretch } from '../Inline';
import { RoundButton } from '../RoundButton';

export interface PageHeaderProps {
  title: string;
  caption?: string;
  onBack?(): void;
  action?: ReactNode;
}

/** A screen's large title over its monospace caption. */
export function PageHeader({ title, caption, onBack, action }: PageHeaderProps): ReactNode {
  return (
    <Inline gap={space.md}>
      {onBack && <RoundButton icon="arrow-left" label="Back" onPress={onBack} />}
      <Stretch>
        <Headline>{title}</Headline>
        {caption !== undefined && <AppText variant="caption">{caption}</AppText>}
      </Stretch>
      {action}
    </Inline>
  );
}
