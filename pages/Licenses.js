import {useState} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';

import Touchable from '../components/buttons/Touchable';
import Icon from '../components/Icon';
import ListCardItem from '../components/ListCardItem';
import Page from '../components/Page';
import PageHeader from '../components/PageHeader';
import {usePresentation} from '../components/presentation';
import StyledText from '../components/text/StyledText';
import {getLicenses} from '../data/content/getLicenses';
import {DEFAULT_LANGUAGE} from '../logic/localization/languages';
import {PAGE_CONTENT_STYLE} from '../styles/layout';

function LicenseRow({name, license, paragraphs}) {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View style={styles.license}>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.summary}>
        <View style={styles.labels}>
          <StyledText lang={DEFAULT_LANGUAGE}>{name}</StyledText>
          <StyledText
            variant="caption"
            lang={DEFAULT_LANGUAGE}
            color="textSecondary">
            {license}
          </StyledText>
        </View>
        <Icon
          name={isExpanded ? 'expand-less' : 'expand-more'}
          color="textSecondary"
        />
      </Touchable>
      {isExpanded &&
        paragraphs.map((paragraph, index) => (
          <StyledText
            key={index}
            selectable
            variant="caption"
            lang={DEFAULT_LANGUAGE}
            style={styles.paragraph}>
            {paragraph}
          </StyledText>
        ))}
    </View>
  );
}

export default function Licenses() {
  const {getText} = usePresentation();
  const licenses = getLicenses();
  return (
    <Page
      testID="licenses"
      header={<PageHeader title={getText('about.licenses')} />}>
      <FlatList
        data={licenses}
        keyExtractor={({name}) => name}
        renderItem={({item, index}) => (
          <ListCardItem index={index} count={licenses.length}>
            <LicenseRow {...item} />
          </ListCardItem>
        )}
        initialNumToRender={14}
        contentContainerStyle={PAGE_CONTENT_STYLE}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  license: {paddingHorizontal: 16},
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 12,
  },
  labels: {flex: 1},
  paragraph: {marginBottom: 12},
});
