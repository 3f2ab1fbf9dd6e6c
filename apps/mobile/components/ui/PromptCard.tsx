import type { ReactNode } from 'react';

import type { Tone } from '@/lib/theme/useTheme';

import { ListCard } from './Card';
import { EqualColumns } from './EqualColumns';
import { IconTile, type IconName } from './Icon';
import { Row } from './Row';

interface PromptCardProps {
  icon: IconName;
  tone: Tone;
  title: string;
  message: string;
  /** One short compact Button, beside the text. */
  inlineAction?: ReactNode;
  /** Compact Buttons, below the text. */
  children?: ReactNode;
}

/** A card that reports one thing and offers what to do about it. */
export function PromptCard({ icon, tone, title, message, inlineAction, children }: PromptCardProps) {
  return (
    <ListCard>
      <Row title={title} subtitle={message} leading={<IconTile name={icon} tone={tone} />} trailing={inlineAction}>
        {children ? <EqualColumns>{children}</EqualColumns> : null}
      </Row>
    </ListCard>
  );
}
