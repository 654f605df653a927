import { useEffect, useRef, useState } from 'react';
import { TextInput, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { findMentionQuery, insertMention } from '@postreel/functions/domain/chat/mentions';
import { MAX_MESSAGE_LENGTH } from '@postreel/functions/domain/chat/schemas';
import { formatCount } from '@postreel/functions/domain/format';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { showError } from '../../../components/toasts';
import { Touchable } from '../../../components/Touchable';
import {
  addDraftPhotos,
  hasDraftContent,
  selectDraft,
  sendDraft,
  updateDraft,
} from '../../../store/chat/drafts';
import { useColors } from '../../../theme/useColors';
import { AddPhotosButton } from './AddPhotosButton';
import { DraftAttachments } from './DraftAttachments';
import { MentionPicker } from './MentionPicker';

export const Composer = ({ projectId, onSent }) => {
  const dispatch = useDispatch();
  const draft = useSelector(state => selectDraft(state, projectId));
  const inputRef = useRef(null);
  const isSendingRef = useRef(false);
  const initialReplyIdRef = useRef(draft.replyToId);
  const [caretIndex, setCaretIndex] = useState(0);
  const mentionQuery = findMentionQuery(draft.text, caretIndex);
  const excessLength = draft.text.trim().length - MAX_MESSAGE_LENGTH;

  useEffect(() => {
    if (draft.replyToId && draft.replyToId !== initialReplyIdRef.current) {
      inputRef.current.focus();
    }
    initialReplyIdRef.current = null;
  }, [draft.replyToId]);

  const handleChange = fields => dispatch(updateDraft(projectId, fields));

  const handleMention = member => {
    handleChange({ text: insertMention(draft.text, mentionQuery, member) });
    setCaretIndex(0);
    inputRef.current.focus();
  };

  const handleSend = async () => {
    if (!isSendingRef.current) {
      isSendingRef.current = true;
      await dispatch(sendDraft(projectId)).then(onSent, showError);
      isSendingRef.current = false;
    }
  };

  return (
    <View>
      {mentionQuery && (
        <MentionPicker projectId={projectId} query={mentionQuery.query} onSelect={handleMention} />
      )}
      <DraftAttachments projectId={projectId} draft={draft} onChange={handleChange} />
      <View className="flex-row items-end gap-1.5 py-2 pl-1.5 pr-3">
        <AddPhotosButton
          projectId={projectId}
          photoCount={draft.photoKeys.length}
          onAdd={photoKeys => dispatch(addDraftPhotos(projectId, photoKeys))}
        />
        <TextInput
          ref={inputRef}
          multiline
          aria-label="Message"
          placeholder="Message"
          placeholderTextColor={useColors().muted}
          maxFontSizeMultiplier={2}
          value={draft.text}
          onChangeText={text => handleChange({ text })}
          onSelectionChange={({ nativeEvent }) => setCaretIndex(nativeEvent.selection.end)}
          className="max-h-32 min-h-11 min-w-0 flex-1 rounded-[22px] bg-neutral px-4 py-3 text-[15px] leading-5 text-text [field-sizing:content]"
        />
        <Touchable
          label="Send"
          isDisabled={!hasDraftContent(draft) || excessLength > 0}
          onPress={handleSend}
          className="ml-0.5 h-11 w-11 items-center justify-center rounded-full bg-primary"
        >
          <Icon name="send" size={20} color="on-primary" />
        </Touchable>
      </View>
      {excessLength > 0 && (
        <Text variant="caption" color="on-danger" role="alert" className="px-4 pb-2">
          {`Too long by ${formatCount(excessLength, 'character')}. Shorten it or send it in parts.`}
        </Text>
      )}
    </View>
  );
};
