import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabRoutes = {
  Wheels: undefined;
  History: undefined;
  Settings: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Templates: undefined;
  /** Without a `wheelId`, the Editor starts a blank wheel that is stored at its first Save. */
  Editor: { wheelId: string } | undefined;
  Spin: { wheelId: string };
  Presenter: { wheelId: string };
  WheelHistory: { wheelId: string };
  Share: { wheelId: string };
  /** `input` is the code or link that opened the app. */
  Import: { input: string } | undefined;
  Fairness: undefined;
};

export type StackProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

export type TabProps<Name extends keyof TabRoutes> = CompositeScreenProps<
  BottomTabScreenProps<TabRoutes, Name>,
  StackProps<'Tabs'>
>;
