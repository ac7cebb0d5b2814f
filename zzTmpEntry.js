import './src/device/native/polyfills';
import {createNativeDevice} from './src/device/native/createNativeDevice';
import 'jose'; import 'zod'; import 'openapi-fetch'; import 'react-native-reanimated'; import 'react-native-gesture-handler'; import '@shopify/flash-list'; import '@react-navigation/native-stack'; import '@react-navigation/bottom-tabs'; import 'react-i18next'; import 'i18next'; import '@hookform/resolvers/zod'; import '@tanstack/react-query'; import 'zustand'; import 'react-native-svg';
createNativeDevice();
