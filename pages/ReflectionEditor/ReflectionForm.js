import {useState} from 'react';
import {ScrollView, StyleSheet, TextInput, View} from 'react-native';

import {useReflectionEditing} from './useReflectionEditing';
import LinkButton from '../../components/buttons/LinkButton';
import PillButton from '../../components/buttons/PillButton';
import SymbolButton from '../../components/buttons/SymbolButton';
import Icon from '../../components/Icon';
import Placeholder from '../../components/inputs/Placeholder';
import {useShowMessage} from '../../components/messages';
import Page from '../../components/Page';
import PageHeader from '../../components/PageHeader';
import Dialog from '../../components/popups/Dialog';
import {usePresentation} from '../../components/presentation';
import ContentText from '../../components/text/ContentText';
import StyledText from '../../components/text/StyledText';
import {useAnnouncement} from '../../components/useAnnouncement';
import {
  getQuestionText,
  getSectionText,
} from '../../data/content/sectionAccessors';
import {formatNumber} from '../../logic/localization/formatNumber';
import {
  canSaveReflection,
  countCodePoints,
  MAX_REFLECTION_LENGTH,
} from '../../logic/reflections/reflectionText';
import {
  COMPACT_FONT_SCALE,
  PAGE_CONTENT_STYLE,
  RADII,
} from '../../styles/layout';
import {getUserTextStyle} from '../../styles/typography';

function StatusLine({characterCount, hasDraft}) {
  const {lang, getText} = usePresentation();
  const excessCount = characterCount - MAX_REFLECTION_LENGTH;
  const isOverLimit = excessCount > 0;
  const color = isOverLimit ? 'error' : 'textSecondary';
  const statusText = isOverLimit
    ? getText('reflection.overLimit', {count: excessCount})
    : getText(hasDraft ? 'reflection.draftKept' : 'reflection.private');
  useAnnouncement(isOverLimit ? statusText : null);
  return (
    <View style={styles.statusLine}>
      <Icon
        name={isOverLimit ? 'error-outline' : 'lock'}
        size={16}
        color={color}
      />
      <StyledText
        variant="caption"
        color={color}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.statusText}>
        {statusText}
      </StyledText>
      <StyledText
        variant="caption"
        color={color}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        testID="reflection.counter">
        {`${formatNumber(characterCount, lang)} / ${formatNumber(MAX_REFLECTION_LENGTH, lang)}`}
      </StyledText>
    </View>
  );
}

export default function ReflectionForm({identity, reflection, draft}) {
  const {colors, isDark, lang, textScale, getText} = usePresentation();
  const editing = useReflectionEditing({identity, reflection, draft});
  const showMessage = useShowMessage();
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const characterCount = countCodePoints(editing.text);
  const borderColor =
    characterCount > MAX_REFLECTION_LENGTH ? colors.error : colors.primary;

  function confirmDelete() {
    setIsConfirmingDelete(false);
    editing.deleteReflection();
  }

  function discardChanges() {
    const editedText = editing.text;
    editing.changeText(reflection.text);
    showMessage({
      text: getText('reflection.discarded'),
      onUndo: () => editing.changeText(editedText),
    });
  }

  const header = (
    <PageHeader title={getText('reflection.title')}>
      <SymbolButton
        icon="delete-outline"
        color="textSecondary"
        label={getText('reflection.delete')}
        disabled={!reflection && editing.text === ''}
        testID="reflection.delete"
        onPress={() => setIsConfirmingDelete(true)}
      />
      <PillButton
        kind="primary"
        label={getText('reflection.save')}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        disabled={!canSaveReflection(editing.text) || editing.isSaving}
        testID="reflection.save"
        onPress={editing.saveReflection}
        style={styles.saveButton}
      />
    </PageHeader>
  );

  return (
    <Page testID="reflection" header={header}>
      <View style={styles.content}>
        <ScrollView tabIndex={0} style={styles.question}>
          <StyledText
            variant="overline"
            color="textSecondary"
            style={styles.context}>
            {getText('common.section', identity)}
          </StyledText>
          <ContentText
            record={getSectionText(identity.sectionId, lang)}
            field="reflectionQuestions"
            role="heading"
            aria-level={2}
            variant="readingHeading">
            {getQuestionText(identity, lang)}
          </ContentText>
        </ScrollView>
        <View style={styles.field}>
          <TextInput
            multiline
            autoFocus={!reflection}
            disableFullscreenUI
            aria-label={getText('reflection.input')}
            cursorColor={colors.primary}
            keyboardAppearance={isDark ? 'dark' : 'light'}
            testID="reflection.input"
            value={editing.text}
            onChangeText={editing.changeText}
            style={[
              styles.input,
              getUserTextStyle(textScale),
              {
                color: colors.text,
                backgroundColor: colors.surface,
                borderColor,
              },
            ]}
          />
          {editing.text === '' && (
            <Placeholder
              text={getText('reflection.placeholder')}
              style={styles.placeholder}
            />
          )}
        </View>
        <StatusLine characterCount={characterCount} hasDraft={Boolean(draft)} />
        {reflection && editing.text !== reflection.text && (
          <LinkButton
            icon="undo"
            label={getText('reflection.discard')}
            testID="reflection.discard"
            onPress={discardChanges}
            style={styles.discardButton}
          />
        )}
      </View>
      {isConfirmingDelete && (
        <Dialog
          isDestructive
          title={getText('reflection.deleteTitle')}
          message={getText('reflection.deleteMessage')}
          confirmLabel={getText('reflection.delete')}
          onConfirm={confirmDelete}
          onClose={() => setIsConfirmingDelete(false)}
        />
      )}
      {editing.isLeaveBlocked && (
        <Dialog
          isDestructive
          title={getText('reflection.leaveTitle')}
          message={getText('reflection.leaveMessage')}
          confirmLabel={getText('reflection.leave')}
          onConfirm={editing.confirmLeave}
          onClose={editing.cancelLeave}
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  saveButton: {marginLeft: 4, marginRight: 12},
  // The page does not scroll: the input takes the space above the keyboard and scrolls to its caret.
  content: {...PAGE_CONTENT_STYLE, flex: 1, gap: 12, paddingBottom: 12},
  question: {flexGrow: 0, flexShrink: 1, maxHeight: '38%'},
  context: {marginBottom: 4},
  field: {flex: 1, minHeight: 56},
  placeholder: {paddingHorizontal: 18, paddingTop: 15},
  input: {
    flex: 1,
    paddingHorizontal: 16,
    paddingTop: 12,
    paddingBottom: 12,
    borderWidth: 1,
    borderRadius: RADII.card,
    textAlignVertical: 'top',
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  discardButton: {alignSelf: 'flex-start', marginVertical: -12},
  statusLine: {flexDirection: 'row', alignItems: 'center', gap: 6},
  statusText: {flex: 1},
});
