import { getDefaultAccess } from '@postreel/functions/domain/members/schemas';
import { searchActions } from './actions';

test.each([
  ['member', []],
  ['coordinator', ['New checklist item']],
])('a %s who searches for a checklist is offered %j', (role, titles) => {
  const actions = searchActions('checklist', getDefaultAccess(role));
  expect(actions.map(action => action.title)).toEqual(titles);
});
