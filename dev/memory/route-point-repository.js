export function createRoutePointRepository({ routePoints: table, tasks: taskTable }) {
  const inOrder = async (taskId) => (await table.all({ taskId })).sort((a, b) => a.seq - b.seq);
  return {
    add: (taskId, points) => Promise.all(points.map((point) => table.insert({ ...point, taskId }))),
    async deleteRecordedBy(helperId) {
      for (const { id } of await taskTable.all({ helperId })) await table.remove({ taskId: id });
    },
    listAfter: async (taskId, after, limit) =>
      (await inOrder(taskId)).filter(({ seq }) => seq > after).slice(0, limit + 1),
    async listAround(taskId, firstSeq, lastSeq) {
      const points = await inOrder(taskId);
      const before = points.findLastIndex(({ seq }) => seq < firstSeq);
      const last = points.findLastIndex(({ seq }) => seq <= lastSeq);
      return points.slice(Math.max(before, 0), last + 2);
    },
  };
}
