import { type ReactNode, useEffect, useState } from 'react';
import { View, type ViewStyle } from 'react-native';
import { AppText } from '../../components/AppText';
import { Problem } from '../../components/Problem';
import { SearchField } from '../../components/SearchField';
import { useServices } from '../../context/ServicesContext';
import { useOneAtATime } from '../../hooks/useOneAtATime';
import type { ParsedQuery } from '../../services/queryParser';

interface RequestFieldProps {
  style: ViewStyle;
  onRead(filters: ParsedQuery): void;
}

/** Turns a sentence into filters. It shows only where the phone has a language model of its own. */
export function RequestField({ style, onRead }: RequestFieldProps): ReactNode {
  const { queryParser } = useServices();
  const oneAtATime = useOneAtATime();
  const [isSupported, setSupported] = useState(false);
  const [request, setRequest] = useState('');
  const [status, setStatus] = useState<'reading' | 'unreadable'>();

  useEffect(() => {
    queryParser.isSupported().then(setSupported);
  }, [queryParser]);

  function type(text: string): void {
    setRequest(text);
    setStatus(undefined);
  }

  async function read(): Promise<void> {
    setStatus('reading');
    const filters = await queryParser.parse(request);
    if (filters) {
      onRead(filters);
      type('');
    } else {
      setStatus('unreadable');
    }
  }

  return (
    isSupported && (
      <View style={style}>
        <SearchField
          label="Describe a trip"
          placeholder="Try “warm for a week in March”"
          icon="creation"
          value={request}
          onChange={type}
          onSubmit={() => oneAtATime(read)}
        />
        {status === 'reading' && <AppText variant="caption">reading it on this phone…</AppText>}
        {status === 'unreadable' && (
          <Problem>Couldn’t read that. Name a month, a length, a region or how warm.</Problem>
        )}
      </View>
    )
  );
}
