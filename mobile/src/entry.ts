// The system can start the app for a background task alone, with no route loaded.
import './alerts/background-check';
import 'expo-router/entry';
