import { spacing } from '@senda/theme';
import Eye from 'lucide-react-native/icons/eye';
import Pencil from 'lucide-react-native/icons/pencil';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAccessLog, useOwnCareTeam } from '../../features/patientRecord/hooks';
import { useFormatter } from '../../shared/localisation';
import {
  Avatar,
  Banner,
  ListCard,
  ListCardItem,
  ListRow,
  ListScreen,
  QueryState,
  SectionHeader,
  SkeletonRows,
  StackHeader,
} from '../../shared/ui';

export function CareTeamScreen(): ReactElement {
  const { t } = useTranslation(['patientRecord', 'common']);
  const { formatDateTime } = useFormatter();
  const careTeamQuery = useOwnCareTeam();
  const logQuery = useAccessLog();
  const accesses = careTeamQuery.data && logQuery.data ? logQuery.data : [];

  const careTeam = (
    <View style={styles.careTeam}>
      <QueryState query={careTeamQuery} skeleton={<SkeletonRows count={2} />}>
        {({ members }) => (
          <>
            <Banner
              icon={ShieldCheck}
              message={t(members.length > 0 ? 'careTeam.notice' : 'careTeam.empty')}
            />
            {members.length > 0 && (
              <ListCard>
                {members.map(({ id, name, role }) => (
                  <ListRow
                    key={id}
                    leading={<Avatar name={name} />}
                    title={name}
                    subtitle={t(`common:roles.${role}`)}
                  />
                ))}
              </ListCard>
            )}
            <SectionHeader title={t('accessLog.title')} />
          </>
        )}
      </QueryState>
    </View>
  );

  const emptyLog = (
    <QueryState query={logQuery} skeleton={<SkeletonRows />} isCompact>
      {() => (
        <ListCard>
          <ListRow icon={Eye} tone="neutral" title={t('accessLog.empty')} />
        </ListCard>
      )}
    </QueryState>
  );

  return (
    <ListScreen
      header={<StackHeader title={t('careTeam.title')} />}
      data={accesses}
      keyExtractor={access => `${access.lastAccessAt} ${access.professionalName}`}
      renderItem={({ item: { professionalName, hasChanges, lastAccessAt }, index }) => (
        <ListCardItem isFirst={index === 0} isLast={index === accesses.length - 1}>
          <ListRow
            icon={hasChanges ? Pencil : Eye}
            title={professionalName}
            subtitle={`${t(hasChanges ? 'accessLog.changed' : 'accessLog.viewed')} · ${formatDateTime(lastAccessAt)}`}
          />
        </ListCardItem>
      )}
      ListHeaderComponent={careTeam}
      ListHeaderComponentStyle={!careTeamQuery.data && styles.grow}
      ListEmptyComponent={careTeamQuery.data && emptyLog}
      onEndReached={() =>
        logQuery.hasNextPage && void logQuery.fetchNextPage({ cancelRefetch: false })
      }
      onRefresh={() => Promise.all([careTeamQuery.refetch(), logQuery.refetch()])}
      contentContainerStyle={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  list: { gap: 0 },
  grow: { flexGrow: 1 },
  careTeam: { flexGrow: 1, gap: spacing.gap, paddingBottom: spacing.gap },
});
