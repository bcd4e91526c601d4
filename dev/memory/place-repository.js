export const createPlaceRepository = ({ places }) => ({
  addIfNew: places.insertIfNew,
  find: (id) => places.find({ id }),
  update: (id, changes) => places.update({ id }, changes),
  delete: (id) => places.remove({ id }),
  list: (ownerId) => places.listAscending({ ownerId }, 'createdAt'),
});
