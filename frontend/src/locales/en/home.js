export default { empty: 'No data yet from your management company' };
