import { useCallback, useRef, useState } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { Notice } from '../../components/Notice';
import { selectProject } from '../../store/projects/selectors';
import { Composer } from './composer/Composer';
import { KeyboardSpacer } from './composer/KeyboardSpacer';
import { MessageList } from './list/MessageList';
import { MessageActionSheet } from './MessageActionSheet';

/** A project's chat. It opens at `messageId` if given, and marks messages read while `isFocused`. */
export const ChatTab = ({ projectId, messageId, isFocused }) => {
  const listRef = useRef(null);
  const [selectedMessage, setSelectedMessage] = useState(null);
  const isArchived = useSelector(state => selectProject(state, projectId)?.status === 'archived');
  const scrollToLatest = useCallback(() => listRef.current?.scrollToLatest(), []);

  return (
    <View key={projectId} className="flex-1 bg-background">
      <MessageList
        ref={listRef}
        projectId={projectId}
        messageId={messageId}
        isFocused={isFocused}
        onLongPress={setSelectedMessage}
      />
      <View className="border-t border-border bg-surface">
        {isArchived ? (
          <View className="p-3">
            <Notice
              tone="neutral"
              icon="inventory-2"
              message="This project is archived, so its chat is read-only."
            />
          </View>
        ) : (
          <Composer projectId={projectId} onSent={scrollToLatest} />
        )}
        <KeyboardSpacer />
      </View>
      {selectedMessage && (
        <MessageActionSheet
          message={selectedMessage}
          isArchived={isArchived}
          onClose={() => setSelectedMessage(null)}
        />
      )}
    </View>
  );
};
