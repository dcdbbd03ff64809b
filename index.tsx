import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { Root } from '@/builds/keeper';

registerRootComponent(Root);
