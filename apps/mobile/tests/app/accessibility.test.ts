import { isHiddenFromAccessibility, screen } from '@testing-library/react-native';
import { launchPhone, openLink } from '../support/app';
import { layOutGrid } from '../support/grid';

function listPressableElements() {
  return screen.root.findAll(
    (element) =>
      typeof element.type === 'string' &&
      element.props.onClick &&
      element.props.accessible &&
      !isHiddenFromAccessibility(element),
  );
}

test.each(['', 'timetable', 'favourites', 'share', 'search', 'settings', 'act/lumen-caravan'])(
  'every control at mikor://%s has a role and a name',
  async (path) => {
    const phone = await launchPhone({ favouriteIds: ['lumen-caravan', 'amber-static'] });
    await openLink(phone, `mikor://${path}`);
    if (path === 'timetable') await layOutGrid();

    const namedControls = screen.getAllByRole(/^(button|link|radio|checkbox|switch|tab)$/, {
      name: /\S/,
    });

    const controls = listPressableElements();
    expect(controls.length).toBeGreaterThan(2);
    expect(controls.filter((control) => !namedControls.includes(control)).length).toBe(0);
  },
);
