import { router } from 'expo-router';
import { View } from 'react-native';
import { Card, MenuRow, ProgressBar, Row } from '../ui';

function listSteps({ eventId, hasPassType, hasPublished, hasMenu, hasStaff }) {
  const eventHref = eventId ? `/manage/event/${eventId}` : '/manage/event/new';
  return [
    { title: 'Create an event', href: '/manage/event/new', isDone: eventId !== null },
    { title: 'Add a pass', href: eventHref, isDone: hasPassType || hasPublished },
    { title: 'Publish it', href: eventHref, isDone: hasPublished },
    {
      title: 'Add your drinks',
      subtitle: 'For phone orders and the register',
      href: '/manage/menu',
      isDone: hasMenu,
    },
    {
      title: 'Invite your team',
      subtitle: 'Door, bar and promoters',
      href: '/manage/staff',
      isDone: hasStaff,
    },
  ];
}

/** What a new venue has left to do. It renders nothing once all is done. */
export function SetupSteps({ setup }) {
  const steps = listSteps(setup);
  const doneCount = steps.filter((step) => step.isDone).length;
  if (doneCount === steps.length) return null;
  return (
    <Card>
      <Row
        icon="rocket"
        title={setup.hasPublished ? "You're on sale" : 'Get on sale'}
        subtitle={`${doneCount} of ${steps.length} steps done`}
      />
      <ProgressBar label="Setup progress" value={doneCount} maximum={steps.length} />
      <View>
        {steps.map(
          ({ isDone, href, ...row }, index) =>
            !isDone && (
              <MenuRow
                key={row.title}
                number={index + 1}
                {...row}
                onPress={() => router.push(href)}
              />
            ),
        )}
      </View>
    </Card>
  );
}
