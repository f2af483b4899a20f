import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {StyleSheet} from 'react-native';

import Touchable from '../../components/buttons/Touchable';
import NoteDate from '../../components/NoteDate';
import {usePresentation} from '../../components/presentation';
import ContentText from '../../components/text/ContentText';
import MatchText from '../../components/text/MatchText';
import UserText from '../../components/text/UserText';
import {
  getQuestionText,
  getSectionText,
} from '../../data/content/sectionAccessors';
import {getPreviewText} from '../../logic/reflections/reflectionText';
import {createSnippet, splitAtMatch} from '../../logic/search/createSnippet';

function JournalRow({document: {note}, match}) {
  const navigation = useNavigation();
  const {lang, getText} = usePresentation();
  const {id: noteId, sectionId, questionId} = note;
  const sectionText = getSectionText(sectionId, lang);
  return (
    <Touchable
      testID="journal.note"
      onPress={() =>
        navigation.navigate('ReflectionEditor', {sectionId, questionId, noteId})
      }
      style={styles.row}>
      <NoteDate
        note={note}
        prefix={`${getText('common.section', {sectionId})} · ${sectionText.title}`}
      />
      <ContentText
        record={sectionText}
        field="reflectionQuestions"
        variant="serifSmall"
        color="onPrimaryContainer">
        {match?.field.name === 'question' ? (
          <MatchText snippet={splitAtMatch(match)} />
        ) : (
          getQuestionText(note, lang)
        )}
      </ContentText>
      <UserText numberOfLines={4}>
        {match?.field.name === 'text' ? (
          <MatchText snippet={createSnippet(match)} />
        ) : (
          getPreviewText(note.text)
        )}
      </UserText>
    </Touchable>
  );
}

export default memo(JournalRow);

const styles = StyleSheet.create({
  row: {gap: 4, padding: 16},
});
