import {ScrollView, StyleSheet, View} from 'react-native';

import ProgressCard from './ProgressCard';
import TodayCard from './TodayCard';
import BrandMark from '../../components/BrandMark';
import IconButton from '../../components/buttons/IconButton';
import Touchable from '../../components/buttons/Touchable';
import {getCardStyle} from '../../components/Card';
import Icon from '../../components/Icon';
import Page from '../../components/Page';
import {usePresentation} from '../../components/presentation';
import Heading from '../../components/text/Heading';
import Text from '../../components/text/Text';
import {
  useSectionStates,
  useTodaySectionId,
} from '../../data/store/progressHooks';
import {useTodayDate} from '../../data/store/useTodayDate';
import {PAGE_CONTENT_STYLE} from '../../styles/layout';

const DESTINATION_ROWS = [
  [
    {route: 'Library', icon: 'menu-book', page: 'library'},
    {route: 'Bookmarks', icon: 'bookmark-border', page: 'bookmarks'},
  ],
  [
    {route: 'Journal', icon: 'edit-note', page: 'journal'},
    {route: 'Glossary', icon: 'translate', page: 'glossary'},
  ],
];

export default function Home({navigation}) {
  const {colors, translate} = usePresentation();
  const todayDate = useTodayDate();
  const sectionId = useTodaySectionId(todayDate);
  const sectionStates = useSectionStates();

  return (
    <Page testID="home">
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.header}>
          <BrandMark size={30} />
          <Heading variant="title" level={1} style={styles.name}>
            {translate('app.name')}
          </Heading>
          <IconButton
            icon="settings"
            color="textSecondary"
            label={translate('settings.title')}
            testID="home.settings"
            onPress={() => navigation.navigate('Settings')}
          />
        </View>
        <TodayCard
          sectionId={sectionId}
          state={sectionStates.get(sectionId)}
          todayDate={todayDate}
          onPress={() => navigation.navigate('SectionReader', {sectionId})}
        />
        <ProgressCard sectionStates={sectionStates} todayDate={todayDate} />
        {DESTINATION_ROWS.map((destinations) => (
          <View key={destinations[0].route} style={styles.destinationRow}>
            {destinations.map(({route, icon, page}) => (
              <Touchable
                key={route}
                testID={`home.${page}`}
                onPress={() => navigation.navigate(route)}
                style={[styles.destination, getCardStyle(colors)]}>
                <Icon name={icon} color="primary" />
                <Text variant="label" style={styles.destinationLabel}>
                  {translate(`${page}.title`)}
                </Text>
              </Touchable>
            ))}
          </View>
        ))}
        <Text variant="caption" color="textSecondary" style={styles.disclaimer}>
          {translate('app.disclaimer')}
        </Text>
      </ScrollView>
    </Page>
  );
}

const styles = StyleSheet.create({
  content: {...PAGE_CONTENT_STYLE, gap: 12},
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    marginRight: -10,
    marginBottom: -4,
    marginTop: 4,
  },
  name: {flex: 1},
  destinationRow: {flexDirection: 'row', flexWrap: 'wrap', gap: 12},
  destination: {
    flexGrow: 1,
    minWidth: '47%',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 62,
    paddingLeft: 16,
    paddingRight: 8,
    paddingVertical: 8,
  },
  destinationLabel: {flexShrink: 1, fontSize: 15},
  disclaimer: {textAlign: 'center', marginTop: 4},
});
