import {StyleSheet, View} from 'react-native';

import {usePresentation} from './presentation';
import Tag from './Tag';
import {getSection} from '../data/content/sectionAccessors';

export default function ThemeTags({sectionId, style}) {
  const {getText} = usePresentation();
  return (
    <View style={[styles.tags, style]}>
      {getSection(sectionId).themes.map((themeId) => (
        <Tag key={themeId} label={getText(`themes.${themeId}`)} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tags: {flexDirection: 'row', flexWrap: 'wrap', gap: 4},
});
