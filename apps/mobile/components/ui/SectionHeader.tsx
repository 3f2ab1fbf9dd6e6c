import { Text } from './Text';

export function SectionHeader({ title }: { title: string }) {
  return (
    <Text role="heading" variant="label" weight="bold" color="secondary" className="px-1 pt-2" style={SECTION_STYLE}>
      {title}
    </Text>
  );
}

const SECTION_STYLE = { letterSpacing: 0.6, textTransform: 'uppercase' } as const;
