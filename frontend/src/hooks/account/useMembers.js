import { MEMBER_ROLES } from '@leafwall/core/records/roles.js';
import { useEffect, useState } from 'react';
import { useServices } from '../useServices';

const byRoleThenName = (a, b) =>
  MEMBER_ROLES.indexOf(a.role) - MEMBER_ROLES.indexOf(b.role) ||
  a.displayName.localeCompare(b.displayName);

/** A workspace's people, live, or null until they arrive. They are never stored on the phone. */
export function useMembers(workspaceId) {
  const { records } = useServices();
  const [attempt, setAttempt] = useState(0);
  const [outcome, setOutcome] = useState({});

  useEffect(() => {
    if (!workspaceId) return;
    return records.watchMembers(
      workspaceId,
      (members) => setOutcome({ workspaceId, members: members.sort(byRoleThenName) }),
      (failure) => setOutcome({ workspaceId, failure }),
    );
  }, [records, workspaceId, attempt]);

  const { members = null, failure = null } = outcome.workspaceId === workspaceId ? outcome : {};
  return { members, failure, retry: () => setAttempt(attempt + 1) };
}
