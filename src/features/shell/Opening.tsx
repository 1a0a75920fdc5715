import { Column, SealMark } from '@/design';

export const Opening = () => (
  <Column fill align="center" justify="center" role="progressbar" aria-label="Opening Sealbook">
    <SealMark size={96} />
  </Column>
);
