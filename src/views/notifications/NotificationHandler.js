const NotificationHandler = () => null;

export default NotificationHandler;
