import {ScrollView, StyleSheet, View} from 'react-native';

import ProgressCard from './ProgressCard';
import TodayCard from './TodayCard';
import BrandMark from '../../components/BrandMark';
import SymbolButton from '../../components/buttons/SymbolButton';
import Touchable from '../../components/buttons/Touchable';
import {getCardStyle} from '../../components/Card';
import Icon from '../../components/Icon';
import Page from '../../components/Page';
import {usePresentation} from '../../components/presentation';
import HeadingText from '../../components/text/HeadingText';
import StyledText from '../../components/text/StyledText';
import {
  useSectionStates,
  useTodaySectionId,
} from '../../data/store/progressHooks';
import {useTodayDate} from '../../data/store/useTodayDate';
import {PAGE_CONTENT_STYLE} from '../../styles/layout';

const DESTINATIONS = [
  {route: 'Library', icon: 'menu-book', page: 'library'},
  {route: 'Bookmarks', icon: 'bookmark-border', page: 'bookmarks'},
  {route: 'Journal', icon: 'edit-note', page: 'journal'},
  {route: 'Glossary', icon: 'translate', page: 'glossary'},
];

export default function Home({navigation}) {
  const {colors, getText} = usePresentation();
  const todayDate = useTodayDate();
  const sectionId = useTodaySectionId(todayDate);
  const sectionStates = useSectionStates();

  return (
    <Page testID="home">
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.header}>
          <BrandMark size={30} />
          <HeadingText variant="title" level={1} style={styles.name}>
            {getText('app.name')}
          </HeadingText>
          <SymbolButton
            icon="settings"
            color="textSecondary"
            label={getText('settings.title')}
            testID="home.settings"
            onPress={() => navigation.navigate('Settings')}
          />
        </View>
        <TodayCard sectionId={sectionId} todayDate={todayDate} />
        <ProgressCard sectionStates={sectionStates} todayDate={todayDate} />
        <View style={styles.destinations}>
          {DESTINATIONS.map(({route, icon, page}) => (
            <View key={route} style={styles.cell}>
              <Touchable
                testID={`home.${page}`}
                onPress={() => navigation.navigate(route)}
                style={[styles.destination, getCardStyle(colors)]}>
                <Icon name={icon} color="primary" />
                <StyledText variant="label" style={styles.destinationLabel}>
                  {getText(`${page}.title`)}
                </StyledText>
              </Touchable>
            </View>
          ))}
        </View>
        <StyledText
          variant="caption"
          color="textSecondary"
          style={styles.disclaimer}>
          {getText('app.disclaimer')}
        </StyledText>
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
  // Two columns, or one where a label needs more than half the width.
  destinations: {flexDirection: 'row', flexWrap: 'wrap', margin: -6},
  cell: {flexGrow: 1, minWidth: '50%', maxWidth: '100%', padding: 6},
  destination: {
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
