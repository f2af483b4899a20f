import {Fragment} from 'react';

import SectionLink from '../../components/buttons/SectionLink';
import Divider from '../../components/Divider';
import Sheet from '../../components/popups/Sheet';
import {usePresentation} from '../../components/presentation';
import {SECTION_IDS} from '../../logic/content/structure';

export default function ContentsSheet({currentSectionId, onSelect, onClose}) {
  const {getText} = usePresentation();
  return (
    <Sheet
      title={getText('fullText.contents')}
      testID="contentsSheet"
      onClose={onClose}>
      {SECTION_IDS.map((sectionId) => (
        <Fragment key={sectionId}>
          {sectionId > 1 && <Divider />}
          <SectionLink
            sectionId={sectionId}
            isCurrent={sectionId === currentSectionId}
            testID={`contentsSheet.section.${sectionId}`}
            onPress={() => onSelect(sectionId)}
          />
        </Fragment>
      ))}
    </Sheet>
  );
}
