import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { useIsFocused } from "@react-navigation/native";
import type { ComponentType, ReactElement } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { View } from "react-native";
import { SafeAreaInsetsContext, useSafeAreaInsets } from "react-native-safe-area-context";
import { CrashScreen } from "./crash-screen";
import type { ScreenDefinition } from "./screen-definition";
import { TabBar } from "./tab-bar";

const Tab = createBottomTabNavigator();

function ScreenHost({
  definition,
  params,
}: {
  definition: ScreenDefinition;
  params?: object;
}): ReactElement | null {
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  if (!isFocused && !definition.tab && !definition.staysMounted) return null;

  // ScreenDefinition ties each component to its own route's parameters; the union loses that link.
  const Component = definition.component as ComponentType<object>;
  return (
    // The tab bar already covers the bottom inset.
    <SafeAreaInsetsContext value={definition.tab ? { ...insets, bottom: 0 } : insets}>
      <View className="flex-1 bg-background">
        <ErrorBoundary key={JSON.stringify(params)} FallbackComponent={CrashScreen}>
          <Component {...params} />
        </ErrorBoundary>
      </View>
    </SafeAreaInsetsContext>
  );
}

/** The app's only navigator. The first of `screens` is the initial one. */
export function TabNavigator({ screens }: { screens: ScreenDefinition[] }): ReactElement {
  return (
    <Tab.Navigator
      backBehavior="history"
      screenOptions={{ headerShown: false }}
      tabBar={({ state }) => (
        <TabBar screens={screens} focusedName={state.routeNames[state.index]} />
      )}
    >
      {screens.map((definition) => (
        <Tab.Screen key={definition.name} name={definition.name}>
          {({ route }) => <ScreenHost definition={definition} params={route.params} />}
        </Tab.Screen>
      ))}
    </Tab.Navigator>
  );
}
