# Walks every screen in the browser preview. Later checks read the images.
npm run screenshots
