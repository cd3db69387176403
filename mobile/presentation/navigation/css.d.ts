// Expo declares this too, but in a file that only its development server writes.
declare module '*.css';
