import {api} from './api';

export const planQuery = id => ({
  queryKey: ['plan', id],
  queryFn: () => api.get(`/plans/${id}`),
});

// Under the group's key, since the group is what its screen watches.
export const groupPlansQuery = groupId => ({
  queryKey: ['group', groupId, 'plans'],
  fetchPage: cursor => api.get(`/groups/${groupId}/plans`, {cursor}),
});

// Not kept on the phone: the host can take it back.
export const hostCollectionQuery = plan => ({
  queryKey: ['plan', 'hostCollection', plan.id, plan.host.id],
  queryFn: () => api.get(`/plans/${plan.id}/host-collection`),
  meta: {transient: true},
});

const putOrDelete = (isSet, url, body) =>
  isSet ? api.put(url, body) : api.delete(url);

export const openPlan = (groupId, fields) =>
  api.post(`/groups/${groupId}/plans`, fields);
export const updatePlan = (id, changes) => api.patch(`/plans/${id}`, changes);
export const finalizePlan = (id, details) =>
  api.post(`/plans/${id}/finalize`, details);
export const cancelPlan = id => api.post(`/plans/${id}/cancel`);

export const addDate = (id, localStart) =>
  api.post(`/plans/${id}/dates`, {localStart});
export const removeDate = (id, dateId) =>
  api.delete(`/plans/${id}/dates/${dateId}`);
export const voteOnDate = (id, {dateId, value}) =>
  putOrDelete(value, `/plans/${id}/dates/${dateId}/vote`, {value});

export const suggestGame = (id, game) =>
  api.put(`/plans/${id}/games/${game.id}`);
export const removeGame = (id, game) =>
  api.delete(`/plans/${id}/games/${game.id}`);
export const approveGame = (id, {game, approves}) =>
  putOrDelete(approves, `/plans/${id}/games/${game.id}/approval`);
export const assignTable = (id, {index, gameId}) =>
  api.put(`/plans/${id}/tables/${index}`, {gameId});
export const shareHostCollection = (id, isShared) =>
  putOrDelete(isShared, `/plans/${id}/host-collection`);
