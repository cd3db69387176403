// Builds what the package carries.
import './build-web';
import './build-server';
