import { Column, IconTile, Text, type IconName } from '@/design';

export function Introduction({ icon, title, message }: { icon: IconName; title: string; message: string }) {
  return (
    <Column align="center">
      <IconTile name={icon} size={52} />
      <Column gap="xs">
        <Text level={2} variant="title" centered>
          {title}
        </Text>
        <Text ink="secondary" centered>
          {message}
        </Text>
      </Column>
    </Column>
  );
}
