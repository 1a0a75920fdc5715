import { useCallback } from 'react';

import { SheetPanel } from './Sheet';
import { useSheetAnswer } from './useSheetAnswer';
import { Text } from '../components/Text';
import { ChoiceList, type Options } from '../rows/Choices';

interface Choosing<Value extends string> {
  title: string;
  message?: string;
  options: Options<Value>;
  value?: Value;
}

/** Asks in a sheet which one. Closing it chooses none. */
export function useChoose() {
  const ask = useSheetAnswer();
  return useCallback(
    async <Value extends string>({
      title,
      message,
      options,
      value,
    }: Choosing<Value>): Promise<Value | undefined> => {
      let chosen: Value | undefined;
      await ask((answer) => (
        <SheetPanel title={title} onClose={() => answer(false)}>
          {!!message && <Text ink="secondary">{message}</Text>}
          <ChoiceList<Value>
            label={title}
            options={options}
            value={value}
            onChange={(picked) => {
              chosen = picked;
              answer(true);
            }}
          />
        </SheetPanel>
      ));
      return chosen;
    },
    [ask],
  );
}
