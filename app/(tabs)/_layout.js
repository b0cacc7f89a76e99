import { Tabs } from 'expo-router/js-tabs';

import { createTabIcon, TabBar, TabScreenProvider } from '../../components/ui';

const TABS = [
  { name: 'home', title: 'Home', tabBarIcon: createTabIcon('home') },
  { name: 'catalog', title: 'Catalogue', tabBarIcon: createTabIcon('grid') },
  { name: 'my-hair', title: 'My Hair', tabBarIcon: createTabIcon('person') },
  { name: 'journey', title: 'Journey', tabBarIcon: createTabIcon('leaf') },
  { name: 'articles', title: 'Articles', tabBarIcon: createTabIcon('book') },
];

export default function TabLayout() {
  return (
    <TabScreenProvider>
      <Tabs
        backBehavior='history'
        screenOptions={{ headerShown: false }}
        tabBar={props => <TabBar {...props} />}
      >
        {TABS.map(({ name, ...options }) => (
          <Tabs.Screen key={name} name={name} options={options} />
        ))}
      </Tabs>
    </TabScreenProvider>
  );
}
