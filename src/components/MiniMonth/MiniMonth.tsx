import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { dayOfMonth, monthOf } from '../../lib/dates/dates';
import { type DayMark, leadingCells } from '../../lib/leave/dayMarks';
import { dayLooks, weekShare } from '../../theme/dayLooks';
import { useColors } from '../../theme/ThemeProvider';
import { AppText } from '../AppText';

interface MiniMonthProps {
  marks: DayMark[];
  firstWeekday: number;
}

/** A month small enough that twelve fit on a screen. */
export function MiniMonth({ marks, firstWeekday }: MiniMonthProps): ReactNode {
  const colors = useColors();
  return (
    <View style={styles.grid} aria-hidden>
      <View style={{ width: weekShare(leadingCells(monthOf(marks[0].date), firstWeekday)) }} />
      {marks.map(({ date, kind, isToday }) => {
        const { fill, ink, text } = dayLooks[kind];
        const outline = isToday && [styles.today, { outlineColor: colors.text }];
        return (
          <AppText
            key={date}
            variant="micro"
            color={ink}
            allowFontScaling={false}
            centred
            style={[styles.day, { backgroundColor: colors[fill] }, text, outline]}>
            {dayOfMonth(date)}
          </AppText>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 1 },
  day: { width: weekShare(1), fontSize: 8, lineHeight: 16, borderRadius: 4, overflow: 'hidden' },
  today: { outlineWidth: 1, outlineOffset: -1, outlineStyle: 'solid' },
});
