import {ScrollView} from 'react-native';

import DataSettings from './DataSettings';
import ReadingSettings from './ReadingSettings';
import StudySettings from './StudySettings';
import Page from '../../components/Page';
import PageHeader from '../../components/PageHeader';
import {usePresentation} from '../../components/presentation';
import {PAGE_CONTENT_STYLE} from '../../styles/layout';

export default function Settings() {
  const {getText} = usePresentation();
  return (
    <Page
      testID="settings"
      header={<PageHeader title={getText('settings.title')} />}>
      <ScrollView contentContainerStyle={PAGE_CONTENT_STYLE}>
        <ReadingSettings />
        <StudySettings />
        <DataSettings />
      </ScrollView>
    </Page>
  );
}
