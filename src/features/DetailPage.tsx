import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { AppText } from '../components/AppText';
import { ScrollPage } from '../components/Page';
import { PageHeader, type PageHeaderProps } from '../components/PageHeader';

interface DetailPageProps extends Omit<PageHeaderProps, 'onBack'> {
  /** A sentence or two above the content. */
  help?: string;
  footer?: ReactNode;
  children: ReactNode;
}

/** A scrolling screen over the tabs, with a back button. */
export function DetailPage({ help, footer, children, ...header }: DetailPageProps): ReactNode {
  const navigation = useNavigation();
  return (
    <ScrollPage header={<PageHeader {...header} onBack={navigation.goBack} />} footer={footer}>
      {help !== undefined && (
        <AppText variant="note" color="secondary">
          {help}
        </AppText>
      )}
      {children}
    </ScrollPage>
  );
}
