import {StyleSheet, Text as NativeText} from 'react-native';

import {parseTermLinks} from '../../logic/content/termLinks';
import {usePresentation} from '../presentation';
import ContentText from './ContentText';

/** A selectable content paragraph whose term links call `onTermPress(termId)`. */
export default function LinkedText({paragraph, onTermPress, ...props}) {
  const {colors} = usePresentation();
  const isVerse = paragraph.includes('\n');
  return (
    <ContentText selectable variant={isVerse ? 'verse' : 'reading'} {...props}>
      {parseTermLinks(paragraph).map(({text, termId}) =>
        termId === null ? (
          text
        ) : (
          <NativeText
            key={termId}
            role="link"
            onPress={() => onTermPress(termId)}
            style={[styles.link, {textDecorationColor: colors.primary}]}>
            {text}
          </NativeText>
        ),
      )}
    </ContentText>
  );
}

const styles = StyleSheet.create({
  link: {textDecorationLine: 'underline', textDecorationStyle: 'dotted'},
});
